import fs from 'node:fs';

const readText = filePath => fs.readFileSync(filePath, 'utf8');

test('the Android release asks only to vibrate', () => {
  const manifests = ['main', 'release']
    .map(sourceSet =>
      readText(`android/app/src/${sourceSet}/AndroidManifest.xml`),
    )
    .join();
  expect(manifests.match(/android\.permission\.\w+(?=" \/>)/g)).toEqual([
    'android.permission.VIBRATE',
  ]);
});

test('the iOS project lists every bundled font', () => {
  const listedFonts = readText('ios/Pipkeep/Info.plist').match(/[\w-]+\.ttf/g);
  expect(listedFonts.sort()).toEqual(fs.readdirSync('src/assets/fonts').sort());
});
