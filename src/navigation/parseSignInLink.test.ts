import {parseSignInLink} from './parseSignInLink';

test.each([
  'hotar://sign-in?token=a-B_9',
  'hotar://sign-in/?token=a-B_9',
  'hotar://sign-in?source=mail&token=a-B_9',
])('reads the token of %s', url => {
  expect(parseSignInLink(url)).toBe('a-B_9');
});

test.each([
  'hotar://sign-in',
  'hotar://sign-in?token=',
  'hotar://settings?token=a',
  'https://hotar.example/sign-in?token=a',
])('ignores %s', url => {
  expect(parseSignInLink(url)).toBeNull();
});
