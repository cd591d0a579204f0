import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerWidget } from '@/widget/registerWidget';

const services = createDeviceServices();
const store = registerApp(services);
registerWidget(store, services);
