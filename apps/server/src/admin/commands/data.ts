import type { Command } from 'commander';
import type { AdminContext } from '../command-group';

export function addDataCommands(_program: Command, _context: AdminContext): void {}
