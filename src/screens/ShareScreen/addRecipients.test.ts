import {addRecipients, isAddressFinished} from './addRecipients';

it.each([
  'a@x.example, b@x.example',
  'a@x.example;b@x.example;',
  ' A@X.example\r\n\tb@x.example ',
  'Ana Pop <a@x.example>, "Pop, Bogdan" <b@x.example>',
  'mailto:a@x.example Bogdan<b@x.example>',
  'a@x.example b@x.example A@x.example',
])('reads two addresses from %j', text => {
  expect(addRecipients([], text)).toEqual({
    recipients: ['a@x.example', 'b@x.example'],
    text: '',
    errorCode: null,
  });
});

it('leaves an invalid address in the field', () => {
  expect(addRecipients(['a@x.example'], 'b@x, c@x.example')).toEqual({
    recipients: ['a@x.example', 'c@x.example'],
    text: 'b@x',
    errorCode: 'invalid_email',
  });
});

it('leaves the eleventh address in the field', () => {
  const emails = Array.from(
    {length: 11},
    (_, index) => `user${index}@x.example`,
  );
  expect(addRecipients([], emails.join(','))).toEqual({
    recipients: emails.slice(0, 10),
    text: 'user10@x.example',
    errorCode: 'too_many_recipients',
  });
});

it.each([
  ['a@x.ro', 'a@x.ro,', true],
  ['', 'a@x.ro b@x.ro', true],
  ['a@x.c', 'a@x.co', false],
  ['bad a@x.c', 'bad a@x.co', false],
  ['bad a', 'bad ', false],
])(
  'treats the change from %j to %j as finished: %s',
  (previousText, text, expected) => {
    expect(isAddressFinished(previousText, text)).toBe(expected);
  },
);
