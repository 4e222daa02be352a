import {randomInt, randomUUID} from 'node:crypto';
import time from 'services/time';

/** Every service but storage. `setForeground` and `pressBack` simulate the system. */
export const createDeviceServices = () => {
  const backHandlers = [];
  let foregroundListener;
  return {
    time,
    random: {createId: randomUUID, getRandomByte: () => randomInt(256)},
    announcer: {announceText: jest.fn()},
    haptics: {playTick: jest.fn(), playAlert: jest.fn()},
    keepAwake: {setKeepAwake: jest.fn()},
    links: {openUrl: jest.fn()},
    files: {pickFile: jest.fn(), saveFile: jest.fn(async () => true)},
    systemLocale: {listLanguageTags: () => ['en-GB']},
    config: {supportUrl: 'https://example.com/tip', version: '1.0.0'},
    appState: {
      subscribeToForeground: listener => {
        foregroundListener = listener;
        return () => {};
      },
      setForeground: isForeground => foregroundListener(isForeground),
    },
    backButton: {
      addBackHandler: handler => {
        backHandlers.push(handler);
        return () => backHandlers.splice(backHandlers.indexOf(handler), 1);
      },
      pressBack: () => backHandlers.at(-1)(),
    },
  };
};
