import {DEFAULT_AUTO} from './controller';
import {
  parseJson,
  toEquivalentRequest,
  validateCredentials,
  validateRequest,
} from './messages';

export const FIRMWARE_VERSION = '1.4.0';

export const isSuccessStatus = status => status >= 200 && status < 300;

/** A light's message handlers. Each one applies its request synchronously. */
export const createFirmware = ({controller, wifiClient, faults, onRequest}) => {
  const resetSettings = () => {
    controller.setSchedules([]);
    controller.setAuto(DEFAULT_AUTO);
  };

  const applyRequest = ({method, path, body}) => {
    if (path === '/schedules') {
      controller.setSchedules(body);
    } else if (path === '/auto') {
      controller.setAuto(body);
    } else if (body?.forget) {
      resetSettings();
      wifiClient.setCredentials(null);
    } else if (method === 'POST') {
      controller.setOutput(body);
    }
  };

  const createReplyBody = (request, status) => {
    if (request.method !== 'GET' || !isSuccessStatus(status)) {
      return JSON.stringify({ok: isSuccessStatus(status)});
    }
    const {on, brightness, mode, ambient} = controller.getState();
    return JSON.stringify({
      on,
      brightness,
      mode,
      ambient: ambient ?? undefined,
      fw: FIRMWARE_VERSION,
    });
  };

  // A malformed body is logged as null: it could contain the Wi-Fi password.
  const logRequest = (transport, request, status) =>
    onRequest({
      ...request,
      body: validateRequest(request) === 200 ? request.body : null,
      transport,
      status,
    });

  const toBleStatus = isAccepted => (isAccepted ? 'acknowledged' : 'refused');

  return {
    resetSettings,

    /** Both bodies are raw text. `isBusy` is true during another request. */
    handleHttpRequest: ({method, path, body}, {isBusy = false} = {}) => {
      const request = {method, path, body: body ? parseJson(body) : null};
      const formStatus = validateRequest(request);
      const status = isBusy ? 503 : (faults.httpStatus ?? formStatus);
      if (formStatus === 200 && isSuccessStatus(status)) {
        applyRequest(request);
      }
      logRequest('wifi', request, status);
      return {
        status,
        body: faults.responseBody ?? createReplyBody(request, status),
      };
    },

    /** Returns false if the write is refused. */
    handleCommandWrite: text => {
      const request = toEquivalentRequest(parseJson(text));
      const isAccepted =
        !faults.isBleWriteRefused && validateRequest(request) === 200;
      if (isAccepted) {
        applyRequest(request);
      }
      logRequest('ble', request, toBleStatus(isAccepted));
      return isAccepted;
    },

    /** Returns false if the write is refused. */
    handleProvisionWrite: text => {
      const body = parseJson(text);
      const isValid = validateCredentials(body);
      const isAccepted = isValid && !faults.isBleWriteRefused;
      onRequest({
        method: 'WRITE',
        path: 'provision',
        body: isValid ? {ssid: body.ssid} : null,
        transport: 'ble',
        status: toBleStatus(isAccepted),
      });
      if (isAccepted) {
        wifiClient.joinNetwork({ssid: body.ssid, password: body.pass});
      }
      return isAccepted;
    },
  };
};
