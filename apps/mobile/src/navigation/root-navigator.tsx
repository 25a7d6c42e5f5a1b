import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { ScreenAccess } from './feature';
import type { RootParams } from './params';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useHomeCache } from '@/stores/home-store';
import { useSession } from '@/stores/session-store';
import { renderScreenLayout, STACK_PRESENTATION } from './covered-screens';
import { LoadingScreen } from './loading-screen';
import { SCREENS } from './routes';
import { TabNavigator } from './tab-navigator';

type Params = RootParams & { Loading: undefined };
type State = StackNavigationState<Params>;

const Stack = createNativeStackNavigator<Params>();

/** Who is there decides which screens exist. The first that does is where they start. */
const ADMITTED = {
  signedOut: ['public', 'signedOut'],
  loading: ['public'],
  noHome: ['public', 'user'],
  member: ['public', 'user', 'member'],
  owner: ['public', 'user', 'member', 'owner'],
} satisfies Record<string, ScreenAccess[]>;

function useStage(): keyof typeof ADMITTED {
  const signedIn = useSession(session => session.token !== null);
  const stage = useHomeCache(({ snapshot, currentAt }) => (currentAt === null
    ? 'loading'
    : snapshot.role ?? 'noHome'));
  return signedIn ? stage : 'signedOut';
}

function withFirstScreen(state: State): State {
  const [name] = state.routeNames;
  if (name === undefined || state.routes.some(route => route.name === name))
    return state;
  return {
    ...state,
    index: state.index + 1,
    routes: [
      { name, key: `${name}-${state.key}` },
      ...state.routes,
    ],
  };
}

/** Keeps the first screen beneath one that a link opened, so that Back always leads somewhere. */
function groundedRouter<Action extends NavigationAction>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getRehydratedState: (state, options) => withFirstScreen(router.getRehydratedState(state, options)),
    getStateForRouteNamesChange: (state, options) => withFirstScreen(router.getStateForRouteNamesChange(state, options)),
  };
}

export function RootNavigator() {
  const stage = useStage();
  const still = useReducedMotion();
  const admitted: ScreenAccess[] = ADMITTED[stage];
  return (
    <Stack.Navigator
      UNSTABLE_router={groundedRouter}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        presentation: STACK_PRESENTATION,
        // From iOS 26 the back swipe covers the whole screen by default, and would compete with the sliders.
        fullScreenGestureEnabled: false,
        animation: still ? 'none' : 'default',
      }}
    >
      {stage === 'loading' && <Stack.Screen name="Loading" component={LoadingScreen} options={{ animation: 'fade' }} />}
      {admitted.includes('member') && <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />}
      <Stack.Group navigationKey={stage === 'signedOut'
        ? 'signedOut'
        : 'signedIn'}
      >
        {Object.entries(SCREENS).filter(([, screen]) => admitted.includes(screen.access)).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as keyof RootParams} component={screen.component as ComponentType} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
