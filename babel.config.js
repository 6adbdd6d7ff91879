// React Native's own preset cannot compile zod.
module.exports = { presets: ['babel-preset-expo'] };
