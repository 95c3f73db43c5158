import type { Command } from '@commander-js/extra-typings';
import type { OfficeClient } from '../client';

export function addPaymentCommands(_program: Command, _office: OfficeClient) {}
