import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Pipette from 'lucide-react-native/icons/pipette';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';

/** The keys of `DRAWING_TOOLS`, and `move`, with which one finger pans. */
export const EDITOR_TOOLS = {
    paint: { icon: Paintbrush, hasColor: true, hasBrush: true },
    fill: { icon: PaintBucket, hasColor: true },
    pick: { icon: Pipette },
    erase: { icon: Eraser, hasBrush: true },
    move: { icon: Hand },
    line: { icon: Slash, hasColor: true, hasBrush: true },
    rectangle: { icon: Square, hasColor: true, hasBrush: true },
    ellipse: { icon: Circle, hasColor: true, hasBrush: true },
    select: { icon: SquareDashed },
};

export const PRIMARY_TOOL_IDS = ['paint', 'fill', 'pick', 'erase', 'move'];
export const SECONDARY_TOOL_IDS = ['line', 'rectangle', 'ellipse', 'select'];

export const BRUSH_SIZES = [1, 2, 3, 5, 9];

export const SYMMETRIES = {
    off: { isLeftRight: false, isTopBottom: false },
    leftRight: { isLeftRight: true, isTopBottom: false },
    topBottom: { isLeftRight: false, isTopBottom: true },
    both: { isLeftRight: true, isTopBottom: true },
};

export const FLIP_ICONS = { horizontal: FlipHorizontal, vertical: FlipVertical };

/** The chart starts with its lines, and the two views of the finished piece start without. */
export function createDisplayOptions(view) {
    return { view, hasGrid: view === 'chart', hasBoardLines: view === 'chart' };
}
