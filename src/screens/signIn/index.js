import { CreateBusinessScreen } from './CreateBusinessScreen.js';
import { GetStartedScreen } from './GetStartedScreen.js';
import { JoinScreen } from './JoinScreen.js';
import { SignInCodeScreen } from './SignInCodeScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const signedOutScreens = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'GetStarted', component: GetStartedScreen },
  { name: 'CreateBusiness', component: CreateBusinessScreen },
  { name: 'Join', component: JoinScreen },
];
