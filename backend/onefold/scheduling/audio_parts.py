"""Converts a recording to WAV parts that are under every transcription provider's size limit."""

import wave
from array import array
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from itertools import chain
from typing import IO, TYPE_CHECKING

if TYPE_CHECKING:
    from av import AudioFrame
    from av.container import InputContainer

SAMPLE_RATE = 16_000
BYTES_PER_SECOND = SAMPLE_RATE * 2
# Ten minutes are 19.2 MB, under the common limit of 25 MB.
PART_SECONDS = 600
MAX_DURATION_SECONDS = 3 * 3600
# A recorder that stops at the limit exceeds it slightly.
DURATION_TOLERANCE_SECONDS = 60
PAUSE_SEARCH_SECONDS = 10
PAUSE_BYTES = BYTES_PER_SECOND // 5
# Playlist formats are left out, because they make FFmpeg open other files and addresses.
ACCEPTED_FORMATS = "mov,matroska,wav,mp3,ogg,flac,aac"


class UnreadableAudio(Exception):
    """The file holds no audio in an accepted format."""


class AudioTooLong(Exception):
    """The audio is longer than MAX_DURATION_SECONDS."""


@dataclass(frozen=True)
class AudioPart:
    start_seconds: float
    end_seconds: float
    wav_content: bytes


def decode_frames(container: "InputContainer") -> Iterator["AudioFrame"]:
    """Skip corrupt packets, such as the last one of a recording that a crash ended."""
    from av import InvalidDataError

    for packet in container.demux(container.streams.audio[0]):
        with suppress(InvalidDataError):
            yield from packet.decode()


def decode_samples(file: IO[bytes]) -> Iterator[bytes]:
    """Yield the audio as 16-bit mono samples at SAMPLE_RATE."""
    import av

    limit = MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)
    try:
        with av.open(file, "r", options={"format_whitelist": ACCEPTED_FORMATS}) as container:
            if not container.streams.audio:
                raise UnreadableAudio
            if (container.duration or 0) > limit * av.time_base:
                raise AudioTooLong
            sample_count = 0
            for frame in chain(decode_frames(container), [None]):
                for output in resampler.resample(frame):
                    sample_count += output.samples
                    if sample_count > limit * SAMPLE_RATE:
                        raise AudioTooLong
                    yield bytes(output.planes[0])[: output.samples * 2]
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudio from error


def convert_adts_to_mp4(file: IO[bytes]) -> bytes:
    """Copy an AAC stream into a container that has an index, without encoding it again."""
    import av

    output = BytesIO()
    try:
        with av.open(file, "r", "aac") as source, av.open(output, "w", "mp4") as target:
            stream = target.add_stream_from_template(source.streams.audio[0])
            for packet in source.demux(audio=0):
                if packet.dts is not None:
                    packet.stream = stream
                    target.mux(packet)
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudio from error
    return output.getvalue()


def find_pause(samples: bytearray, end_index: int) -> int:
    """Return the byte index of the quietest moment shortly before `end_index`."""
    first_index = max(end_index - PAUSE_SEARCH_SECONDS * BYTES_PER_SECOND, 0)

    def measure_peak(index: int) -> int:
        return max(map(abs, array("h", samples[index : index + PAUSE_BYTES])))

    return min(range(first_index, end_index, PAUSE_BYTES), key=measure_peak) + PAUSE_BYTES // 2


def build_part(start_index: int, samples: bytearray) -> AudioPart:
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(samples)
    end_index = start_index + len(samples)
    return AudioPart(
        start_index / BYTES_PER_SECOND, end_index / BYTES_PER_SECOND, output.getvalue()
    )


def split_audio(file: IO[bytes]) -> Iterator[AudioPart]:
    """Yield parts of at most PART_SECONDS, cut between words. One part is in memory at a time."""
    part_size = PART_SECONDS * BYTES_PER_SECOND
    samples, start_index = bytearray(), 0
    for chunk in decode_samples(file):
        samples += chunk
        if len(samples) > part_size:
            cut_index = find_pause(samples, part_size)
            yield build_part(start_index, samples[:cut_index])
            del samples[:cut_index]
            start_index += cut_index
    if not samples:
        raise UnreadableAudio
    yield build_part(start_index, samples)
