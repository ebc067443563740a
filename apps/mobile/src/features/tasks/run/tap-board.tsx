import {
  findTargetAt,
  getFrameCenter,
  type BoardPoint,
  type RunState,
  type TargetFrame,
  type TargetLayout,
} from '@daymark/domain';
import { useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createEmitter } from '../../../platform/ports/emitter';
import type { TaskRunner } from '../session/task-runner';
import { BoardCard } from './board-card';
import type { RunProps } from './use-run-state';

export type TargetProps<State extends RunState> = RunProps<State> & { target: number; isPressed: boolean };

type TapBoardProps<State extends RunState> = RunProps<State> & {
  layout: TargetLayout;
  getTargetLabel(target: number): string;
  Target(props: TargetProps<State>): ReactElement;
};

type Touches = {
  subscribe(listener: () => void): () => void;
  isPressed(target: number): boolean;
  startTouches(event: GestureResponderEvent, boardOrigin: BoardPoint): void;
  endTouches(event: GestureResponderEvent): void;
  cancelTouches(): void;
};

function createTouches(runner: TaskRunner, layout: TargetLayout): Touches {
  const changes = createEmitter<void>();
  const targetsByTouchId = new Map<string, number | null>();
  return {
    subscribe: changes.subscribe,
    isPressed: (target) => [...targetsByTouchId.values()].includes(target),
    startTouches({ nativeEvent }, boardOrigin) {
      for (const { identifier, pageX, pageY, timestamp } of nativeEvent.changedTouches) {
        const point = { x: Math.round(pageX - boardOrigin.x), y: Math.round(pageY - boardOrigin.y) };
        const target = findTargetAt(layout, point);
        targetsByTouchId.set(identifier, target);
        runner.dispatchEvent({ type: 'tap', timeMs: runner.getTouchTimeMs(timestamp), target, ...point });
      }
      changes.emit();
    },
    endTouches({ nativeEvent }) {
      for (const { identifier } of nativeEvent.changedTouches) targetsByTouchId.delete(identifier);
      changes.emit();
    },
    cancelTouches() {
      targetsByTouchId.clear();
      changes.emit();
    },
  };
}

type TargetSlotProps<State extends RunState> = TapBoardProps<State> & { frame: TargetFrame; touches: Touches };

function TargetSlot<State extends RunState>({
  runner,
  frame,
  touches,
  getTargetLabel,
  Target,
}: TargetSlotProps<State>): ReactElement {
  const { target, ...position } = frame;
  const isPressed = useSyncExternalStore(touches.subscribe, () => touches.isPressed(target));
  return (
    <View
      accessible
      role="button"
      aria-label={getTargetLabel(target)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() =>
        runner.dispatchEvent({ type: 'tap', timeMs: runner.getElapsedMs(), target, ...getFrameCenter(frame) })
      }
      style={[styles.slot, position]}
    >
      <Target runner={runner} target={target} isPressed={isPressed} />
    </View>
  );
}

/**
 * Reports every touch-down with its own timestamp. The board is the only responder, because separate buttons would
 * lose a touch that starts while another finger is still down.
 */
export function TapBoard<State extends RunState>(props: TapBoardProps<State>): ReactElement {
  const { runner, layout } = props;
  const [touches] = useState(() => createTouches(runner, layout));
  const boardOrigin = useRef({ x: 0, y: 0 });

  // The first touch is always on the board, so it gives the origin for later ones, which may be anywhere.
  function locateBoard({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent): void {
    boardOrigin.current = { x: pageX - locationX, y: pageY - locationY };
  }

  return (
    <BoardCard boardHeight={layout.height}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={locateBoard}
        onResponderStart={(event) => touches.startTouches(event, boardOrigin.current)}
        onResponderEnd={touches.endTouches}
        onResponderTerminate={touches.cancelTouches}
        style={[styles.board, { width: layout.width, height: layout.height }]}
      >
        {layout.frames.map((frame) => (
          <TargetSlot key={frame.target} {...props} frame={frame} touches={touches} />
        ))}
      </View>
    </BoardCard>
  );
}

const styles = StyleSheet.create({ board: { pointerEvents: 'box-only' }, slot: { position: 'absolute' } });
