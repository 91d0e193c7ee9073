import { describe, expect, it } from 'vitest';
import { createEldUsername, isStatusAllowed } from './users';
import { hasValidCheckDigit } from './vin';

describe('createEldUsername', () => {
  it('transliterates the name', () => {
    expect(createEldUsername({ firstName: 'Иван', lastName: 'Петров' }, [])).toBe('ipetrov');
  });

  it('pads a short name to 4 characters', () => {
    expect(createEldUsername({ firstName: 'Bo', lastName: 'Li' }, [])).toBe('bli0');
  });

  it('numbers a username that exists', () => {
    expect(createEldUsername({ firstName: 'Maria', lastName: 'Rivera' }, ['mrivera', 'mrivera2'])).toBe('mrivera3');
  });
});

describe('isStatusAllowed', () => {
  it.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])('for PC with company %s and driver %s returns %s', (company, driver, expected) => {
    expect(isStatusAllowed('PC', { allowsPersonalConveyance: company }, { allowsPersonalConveyance: driver })).toBe(
      expected,
    );
  });
});

describe('hasValidCheckDigit', () => {
  it.each(['1M8GDM9AXKP042788', '1XXEXAMP8LE000123'])('accepts %s', (vin) => {
    expect(hasValidCheckDigit(vin)).toBe(true);
  });

  it('detects one mistyped character', () => {
    expect(hasValidCheckDigit('1M8GDM9AXKP042789')).toBe(false);
  });
});
