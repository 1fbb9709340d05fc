const APP_ID = 'com.dalguji';

/** For each navigation app, the link that starts driving to {lat, lng, name}. */
export const NAVIGATION_LINKS = {
  kakao: ({ lat, lng }) => `kakaomap://route?ep=${lat},${lng}&by=car`,
  naver: ({ lat, lng, name }) =>
    `nmap://navigation?dlat=${lat}&dlng=${lng}&dname=${encodeURIComponent(name)}&appname=${APP_ID}`,
  tmap: ({ lat, lng, name }) =>
    `tmap://route?goalname=${encodeURIComponent(name)}&goalx=${lng}&goaly=${lat}`,
};
