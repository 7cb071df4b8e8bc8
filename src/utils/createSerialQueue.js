/** Creates a queue that runs async tasks one at a time, in submission order. */
export const createSerialQueue = () => {
    let lastTask = Promise.resolve();

    return {
        enqueueTask: (task) => {
            lastTask = lastTask.then(task, task);
            return lastTask;
        }
    };
};
