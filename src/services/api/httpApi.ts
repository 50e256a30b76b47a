import {rateSetSchema} from '@tallygoose/core';
import axios, {AxiosError} from 'axios';
import type {PlatformServices} from '../../platform';
import type {Api} from './api';

const RATES_TIMEOUT_MS = 8_000;

export function createHttpApi({
  apiUrl,
  network,
}: Pick<PlatformServices, 'apiUrl' | 'network'>): Api {
  const client = axios.create({baseURL: apiUrl});
  client.interceptors.request.use(config => {
    if (!network.isConnected()) {
      throw new AxiosError('The device is offline', AxiosError.ERR_NETWORK);
    }
    return config;
  });
  return {
    async getRates() {
      const response = await client.get('/rates', {timeout: RATES_TIMEOUT_MS});
      return rateSetSchema.parse(response.data);
    },
  };
}
