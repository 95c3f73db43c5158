import type { Command } from '@commander-js/extra-typings';
import type { OfficeClient } from '../client';

export function addCertificationCommands(_program: Command, _office: OfficeClient) {}
