const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');

const resolveProjectPath = relativePath =>
  path.join(__dirname, '..', relativePath);

/** Formats `content` if Prettier handles the file type, so that generated files pass lint. */
const writeProjectFile = async (relativePath, content) => {
  const filepath = resolveProjectPath(relativePath);
  const {inferredParser} = await prettier.getFileInfo(filepath);
  const output = inferredParser
    ? await prettier.format(content, {
        ...(await prettier.resolveConfig(filepath)),
        filepath,
      })
    : content;
  fs.mkdirSync(path.dirname(filepath), {recursive: true});
  fs.writeFileSync(filepath, output);
};

module.exports = {resolveProjectPath, writeProjectFile};
