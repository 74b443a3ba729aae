const reanimatedResolver = require('react-native-reanimated/jest/resolver');

// `bwip-js/generic` is exported for `import` only, and Jest asks for `require`.
module.exports = (request, options) =>
  reanimatedResolver(
    request,
    request === 'bwip-js/generic' ? { ...options, conditions: ['import'] } : options,
  );
