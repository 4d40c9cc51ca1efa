import fc from 'fast-check';
import { card } from '../../../test/support/people';
import { targetFor, targetsFor } from './targets';
import { actionUrl, emailUrl, mapUrl, textUrl, webUrl } from './urls';

test.each([
  ['+34 (600) 111-222', '+34600111222', '+34600111222'],
  ['*31#600111222', '*31%23600111222', '600111222'],
  ['#31#+34600111222', '%2331%23+34600111222', '+34600111222'],
  ['*67 +1 415 555 0100', '*67+14155550100', '+14155550100'],
  ['555-0100,,42#', '5550100,,42%23', '5550100'],
  ['555-0100 ext. 42', '5550100,42', '5550100'],
  ['555-0100 EXT 42', '5550100,42', '5550100'],
  ['555-0100 x42', '5550100,42', '5550100'],
  ['+1-555-0100;ext=42', '+15550100,42', '+15550100'],
  ['+7 495 555-01-00 доб. 12', '+74955550100,12', '+74955550100'],
  ['5550100p42w7', '5550100,42;7', '5550100'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', '0501234567', '0501234567'],
  ['＋８１ ９０－１２３４－５６７８', '+819012345678', '+819012345678'],
  ['\u202a+972 50\u2011123\u20114567\u202c', '+972501234567', '+972501234567'],
  ['+44 (0)20 7946 0000', '+442079460000', '+442079460000'],
  ['1-800-FLOWERS', '18003569377', '18003569377'],
  ['030/23125000', '03023125000', '03023125000'],
  ['600111222 / 600333444', '600111222', '600111222'],
  ['Tel: 600111222 (after 5)', '600111222', '600111222'],
])('the number %j', (typed, dialled, line) => {
  expect(actionUrl('call', typed, 'ios')).toBe(`tel:${dialled}`);
  expect(actionUrl('text', typed, 'ios')).toBe(`sms:${line}`);
  expect(actionUrl('text', typed, 'android')).toBe(`smsto:${line}`);
  expect(actionUrl('faceTime', typed, 'ios')).toBe(`facetime://${line}`);
});

test.each([
  ['a+b@mail.example', 'a%2Bb@mail.example'],
  [' Ana Ruiz <ana@mail.example> ', 'ana@mail.example'],
  ['tom&jerry@mail.example', 'tom%26jerry@mail.example'],
  ['a@mail.example?bcc=spy@mail.example', 'a@mail.example'],
  ['a@mail.example,spy@mail.example', 'a@mail.example'],
  ['a@mail.example\nBcc: spy@mail.example', 'a@mail.example'],
])('the address %j', (typed, encoded) => {
  expect(actionUrl('email', typed, 'ios')).toBe(`mailto:${encoded}`);
  expect(actionUrl('faceTime', typed, 'ios')).toBe(`facetime://${encoded}`);
});

test('several recipients take each phone’s own form', () => {
  const numbers = ['+34 600 111 222', '555-0100,,42#'];
  expect(textUrl(numbers, 'ios')).toBe(
    'sms://open?addresses=+34600111222,5550100',
  );
  expect(textUrl(numbers, 'android')).toBe('smsto:+34600111222;5550100');
  expect(emailUrl(['a@x.example', 'b@x.example'], 'bcc')).toBe(
    'mailto:?bcc=a@x.example,b@x.example',
  );
});

test('no field can add a recipient or a parameter', () => {
  const piece = fc.constantFrom(
    ...'?&,;#% \n/+@',
    '600111222',
    'a@x.example',
    'bcc=',
    'body=',
    '%2C',
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(piece, fc.string({ unit: 'grapheme', maxLength: 2 }))),
      pieces => {
        const typed = pieces.join('');
        expect(actionUrl('call', typed, 'ios')).toMatch(
          /^tel:([\d+*,;]|%23)*$/,
        );
        expect(textUrl([typed], 'android')).toMatch(/^smsto:\+?\d*$/);
        expect(decodeURIComponent(emailUrl([typed]))).not.toMatch(
          /[?,;\s]|&\w+=|@.*@/,
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('a contact’s URL opens only web pages, and an address stays one query', () => {
  expect(webUrl('ana.example/a b')).toBe('https://ana.example/a%20b');
  expect(webUrl('HTTP://ana.example')).toBe('http://ana.example');
  expect(
    ['javascript:alert(1)', 'tel:900', 'intent://x', 'my blog'].map(webUrl),
  ).toEqual(Array(4).fill(undefined));
  expect(mapUrl('1 A&B St\nRome', 'android')).toBe(
    'geo:0,0?q=1%20A%26B%20St%2C%20Rome',
  );
});

describe('which number a tap uses', () => {
  const phones = [
    { label: 'workFax', number: '555-0101' },
    { label: 'home', number: '555-0102' },
    { label: 'mobile', number: '555-0103' },
  ];
  const ana = card('Ana', { phones, email: 'ana@mail.example' });

  test('the mobile comes first, and a fax never', () => {
    expect(targetsFor(ana, 'call').map(target => target.value)).toEqual([
      '555-0103',
      '555-0102',
    ]);
    expect(
      targetFor(card('Fax', { phones: phones.slice(0, 1) }), 'call'),
    ).toBeUndefined();
  });

  test('FaceTime works from an address alone', () => {
    expect(targetFor({ ...ana, phones: [] }, 'faceTime')?.value).toBe(
      'ana@mail.example',
    );
  });

  test('a choice outlives a new spelling, and falls back when the number goes', () => {
    expect(targetFor(ana, 'call', { call: '(555) 0102' })?.value).toBe(
      '555-0102',
    );
    expect(targetFor(ana, 'call', { call: '555-0199' })?.value).toBe(
      '555-0103',
    );
  });
});
