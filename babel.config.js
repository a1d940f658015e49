module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@core': './src/core',
          '@features': './src/features',
          '@navigation': './src/navigation',
          '@shared': './src/shared',
          '@store': './src/store',
        },
      },
    ],
  ],
};
