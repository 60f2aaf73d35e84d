import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { DevRoot } from './DevRoot';

registerRootComponent(DevRoot);
