import fc from 'fast-check';
import {originOf, readMailedLink} from 'lib/links';

test.each([
  ['hr.example.com', 'https://hr.example.com'],
  [
    ' HTTPS://HR.Example.com:8443/app/sign-in?x=1 ',
    'https://hr.example.com:8443',
  ],
  ['http://10.0.2.2:8080', 'http://10.0.2.2:8080'],
  ['http://[::1]:8080/', 'http://[::1]:8080'],
  ['https://hr.example.com@other.example', undefined],
  ['https://hr.example.com\\.other.example', undefined],
  ['ftp://hr.example.com', undefined],
  ['hr example com', undefined],
  ['', undefined],
])('the server in "%s" is %s', (text, origin) => {
  expect(originOf(text)).toBe(origin);
});

test('the server that is shown is the one that a URL parser would call', () => {
  fc.assert(
    fc.property(
      fc.webUrl({authoritySettings: {withUserInfo: true, withPort: true}}),
      (address) => {
        const origin = originOf(address);
        fc.pre(origin !== undefined && URL.canParse(address));
        expect(new URL(origin).origin).toBe(new URL(address).origin);
      },
    ),
    {seed: 11},
  );
});

test('a link is found in the middle of a pasted message', () => {
  expect(
    readMailedLink(
      'Join us: https://hr.example.com/app/invite#code=AB12-CD34. Bye',
    ),
  ).toEqual({
    screen: 'AcceptInvite',
    server: 'https://hr.example.com',
    code: 'AB12-CD34',
  });
  expect(readMailedLink('https://hr.example.com/app/reset#code=X').screen).toBe(
    'ResetPassword',
  );
  expect(
    readMailedLink('https://hr.example.com/app/create-organisation#code=X')
      .screen,
  ).toBe('CreateOrganisation');
  expect(readMailedLink('https://hr.example.com/app/invite')).toBeUndefined();
});
