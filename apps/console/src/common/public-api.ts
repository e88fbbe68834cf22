import { createApi } from '@ride/client';

export const publicApi = createApi({ baseUrl: location.origin });
