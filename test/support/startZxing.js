const { getZXingModule } = require('zxing-wasm/reader');
require('./readBack');

// Starting takes real time, which tests on fake timers would not wait for.
beforeAll(() => getZXingModule());
