import {contactOf, readPhone} from './contact';

it.each([
  ['+43 1 555 0100 / +43 1 555 0101', '+43 1 555 0100'],
  ['555 010 / 555 011', '555 010'],
  ['05356 / 555 010', '05356 / 555 010'],
  ['+43 5356/555010', '+43 5356/555010'],
  ['+43 (0)5356 555010', '+43 5356 555010'],
  ['Tél. : 04 79 00 00 00 ou 06 00 00 00 00', '04 79 00 00 00'],
  ['tel:+41275550100', '+41275550100'],
  ['="0475550100"', '0475550100'],
  ['4.31555E+11', null],
  ['*21*555010#', null],
])('the phone %s is %s', (typed, phone) => {
  expect(readPhone(typed)).toBe(phone);
});

it.each([
  [{mobile: '555010', 'contact:url': 'hut.example'}],
  [{phone: 'ask', 'phone:mobile': '555010', 'website:de': 'hut.example'}],
  [{'operator:phone': '555999', 'contact:phone': '555010', url: 'hut.example'}],
])('%j gives both', tags => {
  expect(contactOf(tags)).toEqual({
    phone: '555010',
    website: 'https://hut.example/',
  });
});
