const FAILURES = {
  auth: {
    cause: 'wrong password',
    advice: 'Check the password, including capital letters, and try again.',
  },
  not_found: {
    cause: 'network not found',
    advice:
      'Check the network name, and that it’s a 2.4 GHz network within reach of the light.',
  },
  timeout: {
    cause: 'timeout',
    advice:
      'The light didn’t join in time. Move it closer to the router and try again.',
  },
  unreachable: {
    cause: 'light out of reach',
    advice:
      'Check that the light has power, and bring your phone closer to it.',
  },
  disconnected: {
    cause: 'Bluetooth connection lost',
    advice: 'Keep your phone close to the light and try again.',
  },
  invalid_reply: {
    cause: 'unexpected reply',
    advice:
      'The light didn’t report a home network address. Power-cycle it and try again.',
  },
  storage: {
    cause: 'not saved on this phone',
    advice: 'Check that your phone has free space and try again.',
  },
};

const GENERAL_FAILURE = {
  cause: 'the light reported a problem',
  advice: 'Power-cycle the light and try again.',
};

/** Returns {title, message} for an `errorReason` of `provisionLight`. */
export const describeProvisioningFailure = errorReason => {
  const {cause, advice} = FAILURES[errorReason] ?? GENERAL_FAILURE;
  return {title: `Couldn’t connect: ${cause}`, message: advice};
};
