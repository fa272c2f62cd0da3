import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RouteParams } from '../types/routes';

export const Stack = createNativeStackNavigator<RouteParams>();
