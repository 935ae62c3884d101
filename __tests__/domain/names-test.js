import {suggestLightName, validateName} from '../../src/domain/names';

const OPTIONS = {records: [{id: 'saved', name: 'Café'}], noun: 'zone'};

test('an emoji counts as one of 30 characters', () => {
  expect(validateName('👨‍👩‍👧'.repeat(30), OPTIONS)).toBeNull();
  expect(validateName('👨‍👩‍👧'.repeat(31), OPTIONS)).toMatch(/has 31/);
});

test.each([' café ', 'CAFÉ', 'Cafe\u0301'])('%j duplicates "Café"', name => {
  expect(validateName(name, OPTIONS)).toMatch(/already have a zone/);
});

test('a record may keep its own name', () => {
  expect(validateName('Café', {...OPTIONS, id: 'saved'})).toBeNull();
});

test('the suggested name skips one that is in use', () => {
  expect(suggestLightName([{name: 'LIGHT 2'}])).toBe('Light 3');
});
