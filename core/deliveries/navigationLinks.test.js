import { NAVIGATION_LINKS } from './navigationLinks.js';

const place = { lat: 37.5, lng: 127.03, name: 'A&B' };

test.each([
  ['kakao', 'kakaomap://route?ep=37.5,127.03&by=car'],
  [
    'naver',
    'nmap://navigation?dlat=37.5&dlng=127.03&dname=A%26B&appname=com.dalguji',
  ],
  ['tmap', 'tmap://route?goalname=A%26B&goalx=127.03&goaly=37.5'],
])('%s is sent to the place, whose name stays text', (app, link) => {
  expect(NAVIGATION_LINKS[app](place)).toBe(link);
});
