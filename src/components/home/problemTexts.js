// For each cause of domain/attention.js. `names` lists the affected lights, and
// `repair` is a key of ProblemCard's REPAIRS.
export const PROBLEM_TEXTS = {
  phoneWifiOff: names => ({
    icon: 'wifi-off',
    title: 'Your phone isn’t on Wi-Fi',
    message: `Join your home Wi-Fi to reach ${names}.`,
    repair: 'poll',
  }),
  localNetworkDenied: () => ({
    icon: 'lan-disconnect',
    title: 'Duskline can’t use your Wi-Fi',
    message:
      'Turn on Local Network for Duskline in Settings. If it’s already on and you have a new router, use “Change Wi-Fi for all lights” in Duskline’s settings.',
    repair: 'appSettings',
  }),
  networkChanged: () => ({
    icon: 'router-wireless-off',
    title: 'No light answers on this Wi-Fi',
    message:
      'Check that your phone is on your home Wi-Fi and the router is running. After a new router or password, give your lights the new details.',
    repair: 'provisionAll',
  }),
  bluetoothOff: names => ({
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message: `With Bluetooth on, Duskline can reach ${names} nearby without Wi-Fi.`,
    repair: 'bluetoothSettings',
  }),
  bluetoothDenied: names => ({
    icon: 'bluetooth-off',
    title: 'Bluetooth isn’t allowed',
    message: `Allow Bluetooth for Duskline to reach ${names} nearby without Wi-Fi.`,
    repair: 'appSettings',
  }),
  offline: name => ({
    icon: 'lightbulb-off-outline',
    title: `${name} is offline`,
    message:
      'It may have no power. Check its wall switch or plug, or move closer.',
    repair: 'poll',
  }),
  bluetoothOnly: name => ({
    icon: 'bluetooth',
    title: `${name} is on Bluetooth only`,
    message:
      'It doesn’t answer on your Wi-Fi, so it works only while you’re near it.',
    repair: 'provision',
  }),
  severalBluetoothOnly: names => ({
    icon: 'bluetooth',
    title: `${names} are on Bluetooth only`,
    message:
      'They don’t answer on your Wi-Fi, so they work only while you’re near them.',
    repair: 'provisionSeveral',
  }),
  syncFailed: name => ({
    icon: 'sync-alert',
    title: `${name} didn’t accept its settings`,
    message: 'It may have been busy. Your changes are saved on this phone.',
    repair: 'sync',
  }),
  settingsLost: name => ({
    icon: 'restore-alert',
    title: `${name} isn’t following its settings`,
    message: 'It may have been reset, or changed from another phone.',
    repair: 'resend',
  }),
};
