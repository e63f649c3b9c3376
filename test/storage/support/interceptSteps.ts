import { createFileTransfers } from '../../../src/device/sqlcipherFiles';

function interceptMethods(portName, port, onStep) {
  return Object.fromEntries(
    Object.entries(port).map(([methodName, method]) => [
      methodName,
      async (...args) => {
        onStep(`${portName}.${methodName}`);
        return method(...args);
      },
    ]),
  );
}

/**
 * Returns a device that calls `onStep` before each storage call and each SQL
 * statement, with the statement's connection. If `onStep` throws, the step
 * fails.
 */
export function interceptSteps(device, onStep) {
  const { open, ...otherMethods } = interceptMethods(
    'databases',
    device.databases,
    onStep,
  );
  const databases = {
    ...otherMethods,
    async open(name, key) {
      const connection = await open(name, key);
      return {
        ...connection,
        async execute(text, params) {
          onStep(text, connection);
          return connection.execute(text, params);
        },
      };
    },
  };
  return {
    ...device,
    databases: { ...databases, ...createFileTransfers(databases) },
    keystore: interceptMethods('keystore', device.keystore, onStep),
    settings: interceptMethods('settings', device.settings, onStep),
    files: interceptMethods('files', device.files, onStep),
  };
}
