import { isLocated } from '../routing/isLocated.js';

const APP_ID = 'com.dalguji';

const LINKS = {
  kakao: {
    drive: ({ lat, lng }) => `kakaomap://route?ep=${lat},${lng}&by=car`,
    search: words => `kakaomap://search?q=${words}`,
  },
  naver: {
    drive: ({ lat, lng }, name) =>
      `nmap://navigation?dlat=${lat}&dlng=${lng}&dname=${name}&appname=${APP_ID}`,
    search: words => `nmap://search?query=${words}&appname=${APP_ID}`,
  },
  tmap: {
    drive: ({ lat, lng }, name) =>
      `tmap://route?goalname=${name}&goalx=${lng}&goaly=${lat}`,
    search: words => `tmap://search?name=${words}`,
  },
};

export const NAVIGATION_APPS = Object.keys(LINKS);

/** The link that starts driving to a client or, if it has no location, looks its address up. */
export const navigationLink = (app, client) =>
  isLocated(client)
    ? LINKS[app].drive(client, encodeURIComponent(client.name))
    : LINKS[app].search(encodeURIComponent(client.address));
