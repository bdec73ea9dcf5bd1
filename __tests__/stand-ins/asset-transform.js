// An asset becomes its file's address, which expo-asset takes in place of Metro's number.
const { pathToFileURL } = require('node:url')

exports.process = (_, path) => ({
  code: `module.exports = ${JSON.stringify(pathToFileURL(path))}`,
})
