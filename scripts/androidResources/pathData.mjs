// Converts Lucide's SVG elements to path data that Android's parser accepts.

const ARGUMENT_COUNTS = {
  a: 7,
  c: 6,
  h: 1,
  l: 2,
  m: 2,
  q: 4,
  s: 4,
  t: 2,
  v: 1,
  z: 0,
};
const ARC_FLAG_INDEXES = [3, 4];
const NUMBER = /^[\s,]*([-+]?(?:\d*\.\d+|\d+\.?)(?:e[-+]?\d+)?)/;
const ARC_FLAG = /^[\s,]*([01])/;

function splitArguments(command, argumentText) {
  const argumentCount = ARGUMENT_COUNTS[command.toLowerCase()];
  const groups = [];
  let remainingText = argumentText.trim();
  while (remainingText) {
    const group = [];
    do {
      const isFlag =
        command.toLowerCase() === 'a' &&
        ARC_FLAG_INDEXES.includes(group.length);
      const match = (isFlag ? ARC_FLAG : NUMBER).exec(remainingText);
      if (!match) {
        throw new Error(`Invalid path arguments: ${command}${argumentText}`);
      }
      group.push(Number(match[1]));
      remainingText = remainingText.slice(match[0].length);
    } while (group.length < argumentCount);
    groups.push(group);
  }
  return groups;
}

/** Writes out each repeated command and separates all arguments, including arc flags. */
export function normalizePathData(pathData) {
  return [...pathData.matchAll(/([achlmqstvz])([^achlmqstvz]*)/gi)]
    .flatMap(([, command, argumentText]) => {
      if (command.toLowerCase() === 'z') {
        return 'Z';
      }
      // Further coordinate pairs after a move are lines.
      const repeatedCommand = { M: 'L', m: 'l' }[command] ?? command;
      return splitArguments(command, argumentText).map(
        (group, index) => (index ? repeatedCommand : command) + group.join(' '),
      );
    })
    .join(' ');
}

export function drawEllipse(cx, cy, rx, ry = rx) {
  const arc = `a${rx} ${ry} 0 1 0`;
  return `M${cx} ${cy} m${-rx} 0 ${arc} ${2 * rx} 0 ${arc} ${-2 * rx} 0 Z`;
}

export function drawRectangle(x, y, width, height, radius) {
  const r = Math.min(radius, width / 2, height / 2);
  const drawCorner = (dx, dy) => (r ? `a${r} ${r} 0 0 1 ${dx} ${dy}` : '');
  return [
    `M${x + r} ${y} H${x + width - r} ${drawCorner(r, r)}`,
    `V${y + height - r} ${drawCorner(-r, r)}`,
    `H${x + r} ${drawCorner(-r, -r)}`,
    `V${y + r} ${drawCorner(r, -r)} Z`,
  ].join(' ');
}

const ELEMENT_CONVERTERS = {
  path: ({ d }) => d,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1} L${x2} ${y2}`,
  polyline: ({ points }) => `M${points}`,
  polygon: ({ points }) => `M${points} Z`,
  circle: ({ cx, cy, r }) => drawEllipse(cx, cy, Number(r)),
  ellipse: ({ cx, cy, rx, ry }) => drawEllipse(cx, cy, Number(rx), Number(ry)),
  rect: ({ x = 0, y = 0, width, height, rx, ry }) =>
    drawRectangle(...[x, y, width, height, rx ?? ry ?? 0].map(Number)),
};

export function convertElement(tagName, attributes) {
  return normalizePathData(ELEMENT_CONVERTERS[tagName](attributes));
}
