import './src/polyfills';
import { API_URL } from './src/config';
import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/native/createNativeServices';

registerApp(createNativeServices(API_URL));
