import {COUNTIES, getCountyName} from './counties';
import {
  cnpSchema,
  consentSchema,
  deedAreaSchema,
  emailSchema,
  itemNameSchema,
  newPasswordSchema,
  phoneSchema,
  recipientsSchema,
  reportTextSchema,
} from './fields';

describe('field schemas', () => {
  it('trims and lower-cases an e-mail address', () => {
    expect(emailSchema.parse('  Ana.Pop@Hotar.Example ')).toBe(
      'ana.pop@hotar.example',
    );
  });

  it('removes the spaces of a CNP', () => {
    expect(cnpSchema.parse('1 800101 120017')).toBe('1800101120017');
  });

  it.each([
    '0722 123 456',
    '+40 (268) 123-456',
    '0040.722.123.456',
    '0268/123456',
  ])('accepts the phone number %s', phone => {
    expect(phoneSchema.parse(phone)).toBe(phone);
  });

  it.each([
    {code: 'invalid_email', schema: emailSchema, value: 'ana@hotar'},
    {
      code: 'invalid_email',
      schema: emailSchema,
      value: 'a@hotar.example, b@hotar.example',
    },
    {
      code: 'invalid_email',
      schema: emailSchema,
      value: 'a@hotar.example\nBcc: b@hotar.example',
    },
    {code: 'password_too_short', schema: newPasswordSchema, value: '1234567'},
    {code: 'name_required', schema: itemNameSchema, value: '   '},
    {code: 'text_too_long', schema: itemNameSchema, value: 'a'.repeat(81)},
    {code: 'invalid_characters', schema: itemNameSchema, value: 'a\0b'},
    {code: 'invalid_cnp', schema: cnpSchema, value: '1800101120018'},
    {code: 'invalid_phone', schema: phoneSchema, value: '0722'},
    {code: 'invalid_deed_area', schema: deedAreaSchema, value: 0},
    {code: 'consent_required', schema: consentSchema, value: false},
    {code: 'recipients_required', schema: recipientsSchema, value: []},
    {
      code: 'too_many_recipients',
      schema: recipientsSchema,
      value: Array(11).fill('a@hotar.example'),
    },
    {
      code: 'report_text_too_short',
      schema: reportTextSchema,
      value: ' 123456789 ',
    },
  ])('reports $code for $value', ({code, schema, value}) => {
    expect(schema.safeParse(value).error?.issues[0]?.message).toBe(code);
  });
});

describe('counties', () => {
  it('has 41 counties and Bucharest', () => {
    expect(new Set(COUNTIES.map(county => county.code)).size).toBe(42);
  });

  it('names a county by its code', () => {
    expect(getCountyName('BV')).toBe('Brașov');
  });
});
