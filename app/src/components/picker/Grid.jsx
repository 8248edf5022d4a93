import { useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useColumnWidth } from '../../helpers/theme';
import { useLatest } from '../use-latest';
import GridRow from './GridRow';
import SectionBar from './SectionBar';

const TITLE_HEIGHT = 24;

/** Title and item rows with their heights and offsets, so that the list can jump to rows that it has not drawn. */
const layOut = (sections, columns, size) => {
  const rows = [];
  let offset = 0;
  const add = (row, length) => {
    rows.push({ ...row, key: `${row.section}-${rows.length}`, index: rows.length, offset, length });
    offset += length;
  };
  for (const { key, title, items } of sections) {
    if (title) add({ section: key, title }, TITLE_HEIGHT);
    for (let start = 0; start < items.length; start += columns)
      add({ section: key, items: items.slice(start, start + columns) }, size);
  }
  return rows;
};

/** A windowed grid of square cells, at least `cell` wide. `Cell` gets `item`, `size` and `onPick`. */
const Grid = ({ sections, cell, Cell, onPick }) => {
  const width = useColumnWidth();
  const columns = Math.floor(width / cell);
  const size = width / columns;
  const rows = useMemo(() => layOut(sections, columns, size), [sections, columns, size]);
  const pick = useLatest(onPick);
  const list = useRef();
  const [current, setCurrent] = useState(sections[0].key);

  const follow = ({ nativeEvent: { contentOffset } }) =>
    setCurrent(rows.find(({ offset, length }) => offset + length > contentOffset.y + TITLE_HEIGHT / 2)?.section);
  const jumpTo = (key) => {
    setCurrent(key);
    list.current.scrollToOffset({ offset: rows.find(({ section }) => section === key).offset, animated: false });
  };

  return (
    <>
      <FlatList
        ref={list}
        className="flex-1"
        data={rows}
        renderItem={({ item }) => <GridRow row={item} Cell={Cell} onPick={pick} />}
        getItemLayout={(_, index) => rows[index]}
        initialNumToRender={Math.ceil(260 / size) + 1}
        windowSize={3}
        onScroll={follow}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="always"
      />
      {sections.length > 1 && <SectionBar sections={sections} current={current} onChoose={jumpTo} />}
    </>
  );
};

export default Grid;
