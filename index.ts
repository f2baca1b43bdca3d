import { createProductionServices } from '@/lib/adapters/productionServices';

import { registerApp } from './registerApp';

registerApp(createProductionServices());
