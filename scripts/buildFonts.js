// Subsets the fonts: TTF for the phones, WOFF2 with a stylesheet for the web.
const fs = require('node:fs');
const path = require('node:path');
const ALL_GLYPHS = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const fontkit = require('fontkit');
const subsetFont = require('subset-font');
const {writeProjectFile} = require('./projectFiles');

const TEXT_FONTS = [
  'poppins/400Regular/Poppins_400Regular.ttf',
  'poppins/600SemiBold/Poppins_600SemiBold.ttf',
  'poppins/700Bold/Poppins_700Bold.ttf',
  'atkinson-hyperlegible/700Bold/AtkinsonHyperlegible_700Bold.ttf',
  'caveat-brush/400Regular/CaveatBrush_400Regular.ttf',
  'cinzel/700Bold/Cinzel_700Bold.ttf',
  'dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
  'doto/900Black/Doto_900Black.ttf',
  'fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
  'jersey-10/400Regular/Jersey10_400Regular.ttf',
  'kalam/700Bold/Kalam_700Bold.ttf',
  'oswald/600SemiBold/Oswald_600SemiBold.ttf',
  'tilt-neon/400Regular/TiltNeon_400Regular.ttf',
].map(file => require.resolve(`@expo-google-fonts/${file}`));

const ICON_FONT =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

const ICON_NAMES = `
  account-edit-outline account-question-outline alert-circle-outline arrow-right
  backspace-outline cards chart-box-outline check chess-knight chevron-down chevron-left
  chevron-right chevron-up circle circle-outline close cog-outline content-save-off-outline
  counter crown dice-multiple-outline dots-horizontal dots-vertical drag-vertical
  flag-checkered flag-variant gesture-tap heart heart-off-outline heart-outline history
  lock magnify minus open-in-new pause play plus redo restore run shield-half-full
  skip-next skull swap-vertical sword-cross tab timer-outline timer-pause-outline
  timer-sand trash-can-outline tray-arrow-down tray-arrow-up trophy undo
`
  .trim()
  .split(/\s+/);

// The web downloads the second range only when a name needs it.
const UNICODE_RANGES = {
  basic: '20-7E A0-FF 152-153 2013-2014 2018-2019 201C-201D 2026 2212',
  extended: '100-151 154-17F 218-21B',
};

const listCharacters = ranges =>
  ranges
    .split(' ')
    .flatMap(range => {
      const [first, last = first] = range
        .split('-')
        .map(hex => parseInt(hex, 16));
      return Array.from({length: last - first + 1}, (_, offset) =>
        String.fromCodePoint(first + offset),
      );
    })
    .join('');

/** Dimensions in em, from which the board sizes and centres a number without measuring it. */
const measureDigits = font => {
  const toEm = units => Number((units / font.unitsPerEm).toFixed(3));
  const digits = font.glyphsForString('0123456789');
  const {minY, maxY} = digits[0].bbox;
  return {
    digitWidth: toEm(Math.max(...digits.map(glyph => glyph.advanceWidth))),
    digitHeight: toEm(maxY - minY),
    spaceAbove: toEm(font.ascent - maxY),
    spaceBelow: toEm(minY - font.descent),
  };
};

/** Writes one TTF, and one WOFF2 per subset. Returns the @font-face rules. */
const writeSubsets = async (fontPath, subsets) => {
  const source = fs.readFileSync(fontPath);
  // iOS finds a font by its PostScript name and Android by its file name, so they must match.
  const family = fontkit.create(source).postscriptName;
  const allText = subsets.map(subset => subset.text).join('');
  await writeProjectFile(
    `src/assets/fonts/${family}.ttf`,
    await subsetFont(source, allText, {targetFormat: 'sfnt'}),
  );
  const rules = [];
  for (const {name, text, ranges} of subsets) {
    const fileName = `${family}-${name}.woff2`;
    await writeProjectFile(
      `web/fonts/${fileName}`,
      await subsetFont(source, text, {targetFormat: 'woff2'}),
    );
    const unicodeRange = ranges
      ? `unicode-range: U+${ranges.replaceAll(' ', ', U+')};`
      : '';
    rules.push(
      `@font-face {font-family: '${family}'; src: url('./${fileName}'); ${unicodeRange}}`,
    );
  }
  return rules;
};

const buildFonts = async () => {
  const textSubsets = Object.entries(UNICODE_RANGES).map(([name, ranges]) => ({
    name,
    ranges,
    text: listCharacters(ranges),
  }));
  const glyphMap = Object.fromEntries(
    ICON_NAMES.map(name => [name, ALL_GLYPHS[name]]),
  );
  const rules = await writeSubsets(ICON_FONT, [
    {name: 'icons', text: String.fromCodePoint(...Object.values(glyphMap))},
  ]);
  const metrics = {};
  const licenses = new Set();
  for (const fontPath of TEXT_FONTS) {
    const font = fontkit.openSync(fontPath);
    metrics[font.postscriptName] = measureDigits(font);
    licenses.add(
      fs
        .readFileSync(path.join(fontPath, '../../LICENSE_FONT'), 'utf8')
        .replaceAll('\r', ''),
    );
    rules.push(...(await writeSubsets(fontPath, textSubsets)));
  }
  await writeProjectFile('src/assets/glyphMap.json', JSON.stringify(glyphMap));
  await writeProjectFile(
    'src/assets/fontMetrics.json',
    JSON.stringify(metrics),
  );
  await writeProjectFile(
    'web/public/font-licenses.txt',
    [...licenses].join('\n\n'),
  );
  await writeProjectFile(
    'web/fonts/fonts.css',
    ['/* Generated by npm run build:fonts. */', ...rules].join('\n'),
  );
};

buildFonts();
