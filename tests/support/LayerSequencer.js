const { default: Sequencer } = require('@jest/test-sequencer');

const isAppTest = test => test.context.config.displayName.name === 'app';

/**
 * Starts one `app` file first and the others last. Started together on an empty cache, each would
 * compile React Native. At the end they fill the time in which the other layers wait for the emulator.
 */
module.exports = class LayerSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = sortedTests.filter(isAppTest);
    const otherTests = sortedTests.filter(test => !isAppTest(test));
    return [...appTests.slice(0, 1), ...otherTests, ...appTests.slice(1)];
  }
};
