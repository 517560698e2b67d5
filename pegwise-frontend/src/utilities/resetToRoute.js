import { CommonActions } from '@react-navigation/native';

/** Replaces every route above Projects with the route `name`. Projects stays mounted and keeps its scroll offset. */
export function resetToRoute(navigation, name, params) {
    navigation.dispatch(({ routes }) => CommonActions.reset({ index: 1, routes: [routes[0], { name, params }] }));
}
