import type { Command } from '@commander-js/extra-typings';
import type { OfficeClient } from '../client';

export function addStatementCommands(_program: Command, _office: OfficeClient) {}
