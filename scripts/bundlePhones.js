// Builds both release bundles with Metro and compiles them with Hermes. Needs no platform SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const {resolveProjectPath} = require('./projectFiles');

const HERMESC_BY_OS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const cli = resolveProjectPath('node_modules/react-native/cli.js');
const hermesc = resolveProjectPath(
  `node_modules/hermes-compiler/hermesc/${HERMESC_BY_OS[process.platform]}`,
);

const runCommand = (file, args) =>
  execFileSync(file, args, {cwd: resolveProjectPath('.'), stdio: 'inherit'});

for (const platform of ['android', 'ios']) {
  const outputDirectory = resolveProjectPath(`build/${platform}`);
  const bundlePath = `${outputDirectory}/index.bundle`;
  fs.mkdirSync(outputDirectory, {recursive: true});
  runCommand(process.execPath, [
    cli,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${fs.statSync(`${bundlePath}.hbc`).size} bytes of Hermes bytecode`,
  );
}
