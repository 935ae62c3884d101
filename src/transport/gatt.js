export const LIGHT_SERVICE_UUID = '61339fdd-02e7-467d-8773-e0f15abdcb93';
export const PROVISION_UUID = 'faea6339-3b47-4d97-8fe3-a79468ac5fdf';
export const STATUS_UUID = 'e531f75e-49f0-4e85-8d73-ad33ddd273a8';
export const COMMAND_UUID = 'e443a1f0-d415-4abf-be22-23c93903ef13';
