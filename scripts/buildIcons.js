// Draws every app icon and launch image from src/assets/svg/mark.svg.
const fs = require('node:fs');
const {Resvg} = require('@resvg/resvg-js');
const {PNG} = require('pngjs');
const {resolveProjectPath, writeProjectFile} = require('./projectFiles');

const MARK_SIZE = 96;
const RGB_COLOR_TYPE = 2;
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Pipkeep/Images.xcassets';

const mark = fs.readFileSync(
  resolveProjectPath('src/assets/svg/mark.svg'),
  'utf8',
);
const [, tileColor] = mark.match(/<rect[^>]*fill="([^"]+)"/);
const [glyph] = mark.match(/<path[^>]*\/>/);

/** The mark's glyph at `scale`, centred on a square that the platform masks. */
const drawSquare = (scale, background) => {
  const offset = (MARK_SIZE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(${offset} ${offset}) scale(${scale})">${glyph}</g>
  </svg>`;
};

const renderPng = (svg, size) =>
  new Resvg(svg, {fitTo: {mode: 'width', value: size}}).render().asPng();

// The App Store refuses an icon with an alpha channel.
const removeAlpha = png =>
  PNG.sync.write(PNG.sync.read(png), {colorType: RGB_COLOR_TYPE});

const listOutputs = () => [
  ['src/assets/logo.png', renderPng(mark, 120)],
  ['web/public/icons/favicon.svg', mark],
  [
    'web/public/icons/apple-touch-icon.png',
    renderPng(drawSquare(1, tileColor), 180),
  ],
  ...[192, 512].flatMap(size => [
    [`web/public/icons/any-${size}.png`, renderPng(mark, size)],
    [
      `web/public/icons/maskable-${size}.png`,
      renderPng(drawSquare(0.85, tileColor), size),
    ],
  ]),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    [
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      renderPng(mark, 48 * scale),
    ],
    [
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      renderPng(drawSquare(0.66, 'none'), 108 * scale),
    ],
    [
      `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      renderPng(mark, MARK_SIZE * scale),
    ],
  ]),
  [
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    removeAlpha(renderPng(drawSquare(1, tileColor), 1024)),
  ],
  ...[2, 3].map(scale => [
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    renderPng(mark, MARK_SIZE * scale),
  ]),
];

Promise.all(
  listOutputs().map(([outputPath, content]) =>
    writeProjectFile(outputPath, content),
  ),
);
