import type { Command } from '@commander-js/extra-typings';
import type { Deployment } from '../client';

export function addOperatorCommands(_program: Command, _deployment: Deployment) {}
