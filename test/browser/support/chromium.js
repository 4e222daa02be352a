const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

const findChromium = () => {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
};

const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-quic'],
});

const VIEWPORTS = {
  smallPhone: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  landscapePhone: {width: 844, height: 390},
  tablet: {width: 1180, height: 820},
};

const PHONE_CONTEXT = {
  viewport: VIEWPORTS.phone,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};

module.exports = {PHONE_CONTEXT, VIEWPORTS, getLaunchOptions};
