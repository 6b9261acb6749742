import { describe, expect, it } from 'vitest';
import { formatCompactAmount, formatMoney, formatTonnes, getInitials } from '../src/format';
import { html } from '../src/html';

describe('format', () => {
  it('groups the thousands of an amount', () => {
    expect(formatMoney('-1234567890.1', 'USD')).toBe('USD -1,234,567,890.10');
  });

  it('shows tonnes to the kilogram', () => {
    expect(formatTonnes('1077.42')).toBe('1,077.420 t');
  });

  it.each([
    ['0', '0'],
    ['950.4', '950'],
    ['999999', '1M'],
    ['3120207.42', '3.12M'],
    ['1234567890.12', '1.23B'],
  ])('shortens %s to %s', (amount, expected) => {
    expect(formatCompactAmount(amount)).toBe(expected);
  });

  it.each([
    ['Mehta, Sons & Co', 'MS'],
    ['öz metal', 'ÖM'],
    ['宁波金属', '宁'],
  ])('gives %s the initials %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('html', () => {
  it('escapes markup in a value', () => {
    expect(html`${'<b>"A&B"</b>'}`.markup).toBe('&#60;b&#62;&#34;A&#38;B&#34;&#60;/b&#62;');
  });

  it('inserts nested templates without escaping them again', () => {
    expect(html`${[html`<i>${'&'}</i>`]}`.markup).toBe('<i>&#38;</i>');
  });
});
