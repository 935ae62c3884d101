import {
  applyBrightness,
  applyPower,
  applyReportedState,
} from '../../src/domain/brightness';

const LIT_OUTPUT = {isOn: true, brightness: 30, restoreBrightness: 30};

test.each([
  [-5, 0],
  [140, 100],
  [41.6, 42],
])('a brightness of %d becomes %i', (value, brightness) => {
  expect(applyBrightness(LIT_OUTPUT, value).brightness).toBe(brightness);
});

test('a brightness of 0 is off', () => {
  expect(applyBrightness(LIT_OUTPUT, 0).isOn).toBe(false);
});

test('switching on restores the last released brightness above 0', () => {
  const draggedOutput = applyBrightness(LIT_OUTPUT, 2, {isDragging: true});
  const offOutput = applyBrightness(draggedOutput, 0);

  expect(applyPower(offOutput, true)).toEqual(LIT_OUTPUT);
});

test('a light that reports on at 0% is off', () => {
  const output = applyReportedState(LIT_OUTPUT, {isOn: true, brightness: 0});

  expect(output).toEqual({isOn: false, brightness: 0, restoreBrightness: 30});
});
