import JoinScreen from '../../screens/auth/JoinScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import { SIGNED_IN, VISITOR } from '../audiences';

export default [
  { name: 'SignIn', roles: VISITOR, path: 'sign-in', component: SignInScreen },
  { name: 'Welcome', roles: SIGNED_IN, path: 'welcome', component: WelcomeScreen },
  { name: 'Join', roles: SIGNED_IN, path: 'join/:code', component: JoinScreen },
];
