// SCAFFOLD
import type { ApiClient } from '../api/apiClient';

export type Billing = object;

export type CreateBilling = (api: ApiClient) => Billing;
