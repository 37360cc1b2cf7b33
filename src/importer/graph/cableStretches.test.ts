import {lift, run, sketch, type Point} from '../../../testing/network/sketch';

describe('circuits', () => {
  const cable: Point[] = [
    [0, 0, 1000],
    [0, 400, 1150],
    [0, 800, 1300],
  ];

  it('drops a "piste" that is a lift’s own line', () => {
    const net = sketch(
      lift('chair', 'chair', cable),
      run('circuit', 'blue', cable),
    );
    expect(net.slopes).toEqual([]);
    expect(net.leads(cable[2], cable[0])).toBe(false);
    expect(net.notes).toMatchObject([
      {id: 'circuit', reason: 'follows a lift’s line'},
    ]);
  });

  it('keeps the pistes before and after the lift', () => {
    const net = sketch(
      lift('chair', 'chair', cable),
      run('circuit', 'red', [[-900, 0, 1200], ...cable, [900, 800, 1100]]),
    );
    expect(net.heightsOf('circuit')).toEqual(['1200>1000']);
    expect(net.heightsOf('circuit.2')).toEqual(['1300>1100']);
  });

  it('drops the line of a lift that the data lacks', () => {
    expect(
      sketch(run('circuit', 'red', cable, {isInCircuit: true})).slopes,
    ).toEqual([]);
  });

  it('keeps a real piste that passes under the cable for a while', () => {
    const net = sketch(
      lift('chair', 'chair', cable),
      run('a', 'red', [
        [300, 800, 1300],
        [1, 650, 1240],
        [0, 500, 1190],
        [300, 0, 1000],
      ]),
    );
    expect(net.slopes).toHaveLength(1);
    expect(net.notes).toEqual([]);
  });
});
