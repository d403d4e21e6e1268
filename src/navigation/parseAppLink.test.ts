import {parseAppLink} from './parseAppLink';

test.each([
  ['hotar://sign-in?token=a-B_9', 'SignIn'],
  ['hotar://sign-in/?token=a-B_9', 'SignIn'],
  ['hotar://sign-in?source=mail&token=a-B_9', 'SignIn'],
  ['hotar://confirm-email?token=a-B_9', 'ConfirmEmail'],
])('reads %s', (url, routeName) => {
  expect(parseAppLink(url)).toEqual({routeName, token: 'a-B_9'});
});

test.each([
  'hotar://sign-in',
  'hotar://sign-in?token=',
  'hotar://settings?token=a',
  'https://hotar.example/sign-in?token=a',
])('ignores %s', url => {
  expect(parseAppLink(url)).toBeNull();
});
