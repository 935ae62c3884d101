import {assertKnownFields} from './patches';

export const DEFAULT_CREDENTIALS = {
  ssid: 'HomeNet',
  password: 'dusk-till-dawn',
};

const HOSTS_PER_SUBNET = 253;
const FIRST_HOST_INDEX = 40;

const toIpAddress = hostIndex =>
  `192.168.${1 + Math.floor(hostIndex / HOSTS_PER_SUBNET)}.${2 + (hostIndex % HOSTS_PER_SUBNET)}`;

/** The router: its credentials and its address leases, from 192.168.1.42. */
export const createAccessPoint = () => {
  const credentials = {...DEFAULT_CREDENTIALS};
  const deviceIdsByAddress = new Map();
  const addressesByDeviceId = new Map();
  let nextHostIndex = FIRST_HOST_INDEX;

  const releaseAddress = deviceId => {
    deviceIdsByAddress.delete(addressesByDeviceId.get(deviceId));
    addressesByDeviceId.delete(deviceId);
  };

  /** A device that holds `ipAddress` loses it. Null only releases. */
  const assignAddress = (deviceId, ipAddress) => {
    releaseAddress(deviceId);
    if (ipAddress !== null) {
      releaseAddress(deviceIdsByAddress.get(ipAddress));
      deviceIdsByAddress.set(ipAddress, deviceId);
      addressesByDeviceId.set(deviceId, ipAddress);
    }
  };

  return {
    assignAddress,
    /** Keeps the device's lease, or gives it the next free address. */
    leaseAddress: deviceId => {
      while (!addressesByDeviceId.has(deviceId)) {
        const ipAddress = toIpAddress(nextHostIndex++);
        if (!deviceIdsByAddress.has(ipAddress)) {
          assignAddress(deviceId, ipAddress);
        }
      }
    },
    getAddress: deviceId => addressesByDeviceId.get(deviceId) ?? null,
    findDeviceId: ipAddress => deviceIdsByAddress.get(ipAddress),
    getCredentials: () => ({...credentials}),
    updateCredentials: patch => {
      assertKnownFields(patch, Object.keys(credentials));
      Object.assign(credentials, patch);
    },
    /** Returns the light's failure reason, or null if the credentials match. */
    getJoinFailure: ({ssid, password}) => {
      if (ssid !== credentials.ssid) {
        return 'not_found';
      }
      return password === credentials.password ? null : 'auth';
    },
  };
};
