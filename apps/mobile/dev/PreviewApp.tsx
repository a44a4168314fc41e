import { App } from '../App';
import { previewDevice } from './previewDevice';
import { startAppServices } from '../src/state/appServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
const services = startAppServices(apiUrl, previewDevice);

export function PreviewApp() {
  return <App services={services} />;
}
