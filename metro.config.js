module.exports = require('expo/metro-config').getDefaultConfig(__dirname);

// Metro would otherwise watch Cargo's build directory, which has thousands of files.
module.exports.resolver.blockList.push(/[\\/]server[\\/]target[\\/]/);
