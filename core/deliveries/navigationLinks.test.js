import { navigationLink } from './navigationLinks.js';

const place = { lat: 37.5, lng: 127.03, name: 'A&B' };

test.each([
  ['kakao', 'kakaomap://route?ep=37.5,127.03&by=car'],
  [
    'naver',
    'nmap://navigation?dlat=37.5&dlng=127.03&dname=A%26B&appname=com.dalguji',
  ],
  ['tmap', 'tmap://route?goalname=A%26B&goalx=127.03&goaly=37.5'],
])('%s is sent to the place, whose name stays text', (app, link) => {
  expect(navigationLink(app, place)).toBe(link);
});

test.each([
  ['kakao', 'kakaomap://search?q=A%20%2331'],
  ['naver', 'nmap://search?query=A%20%2331&appname=com.dalguji'],
  ['tmap', 'tmap://search?name=A%20%2331'],
])('%s looks up the address of a client with no location', (app, link) => {
  expect(navigationLink(app, { address: 'A #31' })).toBe(link);
});
